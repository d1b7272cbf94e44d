// A phone app is on the device already, keeps its storage, and is updated by its store.

export async function keepOfflineCopy(): Promise<void> {}

export async function requestDurableStorage(): Promise<void> {}

export async function restartIntoUpdate(_finishSaving: () => Promise<unknown>): Promise<void> {}
