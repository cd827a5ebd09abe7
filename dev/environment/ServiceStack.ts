import type { StopService } from './processes';

/** Stops services in the reverse of the order in which they started. */
export class ServiceStack {
  private readonly stopFunctions: StopService[] = [];

  add(stopService: StopService): void {
    this.stopFunctions.unshift(stopService);
  }

  async stopAll(): Promise<void> {
    for (const stopService of this.stopFunctions.splice(0)) await stopService();
  }
}
