import { chromium, type Browser } from '@playwright/test';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { getChromiumLaunchOptions } from './chromium';
import { listenOnLoopback, type StopService } from './processes';

async function renderPdf(browser: Browser, html: string): Promise<Buffer> {
  // A document must be self-contained, as on a phone: no script runs and no URL loads.
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await page.close();
  }
}

/** Answers each request on the loopback `port` with its HTML body rendered as an A4 PDF. */
export async function startPrintServer(port: number): Promise<StopService> {
  const browser = await chromium.launch({
    ...getChromiumLaunchOptions(),
    // The caller decides what a signal does, so Playwright must install no handler.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    try {
      const pdf = await renderPdf(browser, await text(request));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
    }
  });
  const stopServer = await listenOnLoopback(server, port);
  return async () => {
    await stopServer();
    await browser.close();
  };
}
