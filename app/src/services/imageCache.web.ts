/** The server forbids a browser to store photos, so there is nothing to clear. */
export async function clearImageCache(): Promise<void> {}
