import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { EXPO_CLI_PATH, ROOT_DIRECTORY } from '../../dev/environment/paths';
import { listenOnLoopback, type StopService } from '../../dev/environment/processes';
import { BLANK_PAGE_PATH, EXPORT_DIRECTORY, PORTS } from './settings';

export async function exportPreview(): Promise<void> {
  // Without minification the export is faster and a page error names its function.
  const options = ['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...options, 'dev'], {
    cwd: ROOT_DIRECTORY,
  });
}

export function startPreviewServer(): Promise<StopService> {
  const serveFile = sirv(EXPORT_DIRECTORY);
  const server = createServer((request, response) => {
    if (request.url === BLANK_PAGE_PATH) {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end('<!doctype html>');
    } else {
      serveFile(request, response);
    }
  });
  return listenOnLoopback(server, PORTS.preview);
}
