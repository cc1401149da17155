import { fromByteArray } from 'base64-js';
import type { PlatformServices } from '../../src/services/platformServices';

const CSS_URL_PATTERN = /(?<=url\(")[^"]+/g;

async function fetchDataUri(url: string): Promise<string> {
  const response = await fetch(url);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return `data:application/octet-stream;base64,${fromByteArray(bytes)}`;
}

async function clonePageStyles(): Promise<HTMLStyleElement> {
  const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
  let cssText = rules.map((rule) => rule.cssText).join('\n');
  for (const fontUrl of cssText.match(CSS_URL_PATTERN) ?? []) {
    cssText = cssText.replace(fontUrl, await fetchDataUri(fontUrl));
  }
  return Object.assign(document.createElement('style'), { textContent: cssText });
}

/** An SVG image cannot load other resources, so the clone embeds its styles, fonts and images. */
async function cloneWithResources(element: HTMLElement): Promise<HTMLElement> {
  const clone = element.cloneNode(true) as HTMLElement;
  for (const image of clone.querySelectorAll('img')) {
    image.src = await fetchDataUri(image.src);
    image.loading = 'eager';
  }
  clone.append(await clonePageStyles());
  return clone;
}

/**
 * Resolves with a PNG data URI. The browser draws the view through an SVG `foreignObject`, because
 * the web build of react-native-view-shot stretches `object-fit` images and applies the transforms
 * of ancestors, neither of which happens on a phone.
 */
export const captureBrowserView: PlatformServices['captureView'] = async (viewRef, pixelSize) => {
  // In react-native-web, the ref of a View is its DOM element.
  const element = viewRef.current as unknown as HTMLElement;
  const viewBox = `0 0 ${element.offsetWidth} ${element.offsetHeight}`;
  const markup = new XMLSerializer().serializeToString(await cloneWithResources(element));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" preserveAspectRatio="none">
    <foreignObject width="100%" height="100%">${markup}</foreignObject>
  </svg>`;

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), pixelSize);
  canvas.getContext('2d')?.drawImage(image, 0, 0, pixelSize.width, pixelSize.height);
  return canvas.toDataURL('image/png');
};
