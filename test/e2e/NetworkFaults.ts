import type { Page, Route } from '@playwright/test';

const FIRESTORE_URL_PATTERN = /\/google\.firestore\.v1\.Firestore\/Listen\//;

type RouteHandler = (route: Route) => unknown;

/** Delays or fails the page's requests, to reach its loading and error states. */
export class NetworkFaults {
  private readonly activeHandlers = new Set<RouteHandler>();
  private readonly stalledRoutes: Route[] = [];

  constructor(private readonly page: Page) {}

  /** Delays each request to the callable `name` until `clear`. `name` may contain a `*`. */
  stallCallable(name: string): Promise<void> {
    return this.addFault(`**/${name}`, route => this.stalledRoutes.push(route));
  }

  failCallable(name: string): Promise<void> {
    return this.addFault(`**/${name}`, route => route.abort());
  }

  /** Delays each new Firestore read until `clear`. */
  stallReads(): Promise<void> {
    return this.addFault(FIRESTORE_URL_PATTERN, route => this.stalledRoutes.push(route));
  }

  /** The SDK retries an aborted request for many seconds, but fails at once on an unknown session. */
  failReads(): Promise<void> {
    return this.addFault(FIRESTORE_URL_PATTERN, route =>
      route.fulfill({ status: 400, body: 'Error: Unknown SID' }),
    );
  }

  /** Removes every fault and sends the stalled requests. */
  async clear(): Promise<void> {
    this.activeHandlers.clear();
    for (const route of this.stalledRoutes.splice(0)) await route.fallback();
  }

  private async addFault(url: string | RegExp, handleRoute: RouteHandler): Promise<void> {
    this.activeHandlers.add(handleRoute);
    await this.page.route(url, route =>
      this.activeHandlers.has(handleRoute) ? handleRoute(route) : route.fallback(),
    );
  }
}
