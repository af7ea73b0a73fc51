import { type Coords, DomUtil, type DoneCallback, GridLayer } from "leaflet";
import type { MapStyle } from "@/domain/map/mapStyle";
import { MAX_TILE_ZOOM } from "@/domain/map/tile";
import type { TileStore } from "./tileStore";

/** Shows the best picture at hand for each tile at once, and sharpens it as better ones arrive. */
export class StoreTileLayer extends GridLayer {
  constructor(
    private readonly store: TileStore,
    private readonly mapStyle: MapStyle,
  ) {
    super({ maxNativeZoom: MAX_TILE_ZOOM, updateWhenIdle: false });
  }

  protected override createTile(address: Coords, done: DoneCallback): HTMLElement {
    const tile = DomUtil.create("div", "map-tile");
    let shownScale = Infinity;

    const showBest = async (): Promise<void> => {
      const cover = this.store.bestCover(this.mapStyle, address);
      if (!cover || cover.scale >= shownScale) return;
      shownScale = cover.scale;
      const image = new Image();
      image.alt = "";
      image.src = cover.url;
      image.style.transform = `translate(${-100 * cover.column}%, ${-100 * cover.row}%) scale(${cover.scale})`;
      await image.decode();
      if (shownScale !== cover.scale) return;
      const isFirst = !tile.hasChildNodes();
      tile.replaceChildren(image);
      if (isFirst) done(undefined, tile);
    };

    void Promise.allSettled([
      showBest(),
      this.store.loadTile(this.mapStyle, address, () => tile.isConnected).then(showBest),
      this.store.loadOverview(this.mapStyle).then(showBest),
    ]).then(() => {
      if (tile.isConnected && !tile.hasChildNodes()) done(new Error("Nothing covers this tile."), tile);
    });
    return tile;
  }
}
