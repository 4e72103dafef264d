declare module '*.otf' {
  const asset: number;
  export default asset;
}
