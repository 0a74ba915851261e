/** Skia reads the global `CanvasKit` as it is imported, so this runs before the app's modules. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror }),
    );
  });
  const { CanvasKitInit } = globalThis as unknown as { CanvasKitInit: () => Promise<unknown> };
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
