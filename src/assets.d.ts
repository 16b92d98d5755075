// Metro resolves an asset import to its numeric registry id.
declare module '*.wav' {
    const assetId: number;
    export default assetId;
}

declare module '*.ttf' {
    const assetId: number;
    export default assetId;
}
