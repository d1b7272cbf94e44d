/** A phone reads barcodes by itself, so there is nothing to load. */
export async function prepareBarcodeReader(): Promise<void> {}
