/**
 * The web page's first script. A browser's first use of its fonts, locale data, time zones and
 * storage is slow, so they are used here, while the page waits for the app to be compiled.
 */

void indexedDB.databases().catch(() => undefined);

const figure = new Intl.NumberFormat('en', { style: 'currency', currency: 'EUR' }).format(1000);
const day = new Intl.DateTimeFormat().format();

const sample = document.createElement('div');
for (const weight of [400, 500, 600, 700]) {
  const line = sample.appendChild(document.createElement('div'));
  // React Native for Web's system font.
  line.style.font = `${weight} 1rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`;
  line.textContent = `${figure} ${day}`;
}
document.body.appendChild(sample).getBoundingClientRect();
sample.remove();

export {};
