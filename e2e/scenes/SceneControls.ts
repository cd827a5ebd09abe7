import type { Page } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { ptBR } from '../../src/i18n/pt-BR';
import type { Device } from '../support/Device';
import { fillFields, openTab } from '../support/screens';

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Operates the app in either language, through the texts in `texts`. */
export class SceneControls {
  readonly page: Page;
  readonly texts: typeof en;

  constructor(
    readonly device: Device,
    locale: string | undefined,
  ) {
    this.page = device.page;
    this.texts = locale === 'pt-BR' ? ptBR : en;
  }

  openTab(tab: keyof typeof en.common.tabs): Promise<void> {
    return openTab(this.page, this.texts.common.tabs[tab]);
  }

  /** Presses the last button, which is the frontmost, whose name contains the translation `text`. */
  press(text: string): Promise<void> {
    const pattern = escapeRegExp(text.replace(/{{\w+}}/g, '\0').replace(/\s+/g, ' '));
    const name = new RegExp(pattern.replaceAll('\0', '.+'));
    return this.page.getByRole('button', { name }).last().click();
  }

  fill(label: string, value: string): Promise<void> {
    return fillFields(this.page, { [label]: value });
  }

  search(term: string): Promise<void> {
    return this.page.getByRole('searchbox').last().fill(term);
  }
}
