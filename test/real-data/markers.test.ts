import { isWithin } from "@/domain/geo";
import { arrangeMarkers, STREET_ZOOM } from "@/domain/map/arrangeMarkers";
import { visibleBounds } from "@/domain/map/camera";
import { project } from "@/domain/map/mercator";
import { openBusData } from "../support/busData";
import { describeWithRealData, realSource } from "./realData";

const PHONE = { width: 390, height: 760 };

describeWithRealData("the real stops at street zoom", () => {
  test("centred on any stop, all in view have markers, and no other covers the middle of its own", async () => {
    const { stops } = await (await openBusData(realSource, "update")).getCatalogue();
    const faulty = stops.filter((stop) => {
      const camera = { centre: stop, zoom: STREET_ZOOM };
      const bounds = visibleBounds(camera, PHONE, { top: 0, right: 0, bottom: 0, left: 0 });
      const { pins } = arrangeMarkers({ stops, incidents: [], openStop: undefined }, { ...camera, bounds }, PHONE);
      const points = new Map(pins.map((pin) => [pin.stop, project(pin.position, STREET_ZOOM)]));
      const own = points.get(stop);
      const covering = [...points.values()].filter(
        ({ x, y }) => Math.abs(x - own.x) <= 22 && Math.abs(y - own.y) <= 22,
      );
      return covering.length > 1 || stops.some((other) => isWithin(other, bounds) && !points.has(other));
    });
    expect(faulty).toEqual([]);
  });
});
