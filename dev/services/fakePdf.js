/** Keeps the last shared document and, in a browser, opens its HTML in a new tab. */
export const createFakePdfService = () => {
  let cachedDocument = null;
  return {
    sharePdf: async ({ html, fileName }) => {
      cachedDocument = { html, fileName };
      globalThis.open?.(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    },
    clearCache: async () => {
      cachedDocument = null;
    },
    getCachedDocument: () => cachedDocument,
  };
};
