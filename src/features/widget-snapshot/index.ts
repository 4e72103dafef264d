export function startWidgetSnapshots(): void {}
