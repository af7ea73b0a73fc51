// Metro turns each imported asset into an id for expo-asset.
declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}

declare module "*.db" {
  const assetId: number;
  export default assetId;
}

declare module "*.pack" {
  const assetId: number;
  export default assetId;
}
