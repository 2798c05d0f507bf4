import type { Page } from '@playwright/test';
import { button } from './fixtures';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const goBack = (page: Page) => button(page, /^Back$/).click();
