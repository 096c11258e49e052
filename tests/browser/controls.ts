import type { Frame, Locator, Page } from '@playwright/test';

type Container = Page | Frame | Locator;

export function getButton(container: Container, name: string | RegExp) {
  return container.getByRole('button', { name, exact: true });
}

/** Presses the topmost button with `name`: a sheet or dialog comes after its screen in the document. */
export function pressButton(container: Container, name: string | RegExp) {
  return getButton(container, name).last().click();
}
