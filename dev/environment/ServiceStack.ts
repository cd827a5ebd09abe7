import type { StopService } from './processes';

/** Stops services in the reverse of the order in which they started. */
export class ServiceStack {
  private readonly stopFunctions: StopService[] = [];

  add(stopService: StopService): void {
    this.stopFunctions.push(stopService);
  }

  /** Also stops a service that is added meanwhile, as when a signal interrupts the start. */
  async stopAll(): Promise<void> {
    while (this.stopFunctions.length > 0) await this.stopFunctions.pop()?.();
  }
}
