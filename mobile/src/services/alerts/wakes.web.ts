// A closed page is never woken.
export function askForWakes(): void {}
