// A browser has no widgets.
export function registerWidgetTask(): void {}

export async function publishSnapshot(): Promise<void> {}
