import { systemClock } from '@/services/clock';
import { openApp } from '@/state/app';
import type { App } from '@/state/app.types';
import {
  createHeadlessServices,
  type HeadlessServices
} from '../stand-ins/headless-services';
import { createScriptedLocation } from '../stand-ins/scripted-location';

/** The real app without screens, with a clock to set and a way to relaunch. */
export class HeadlessApp {
  /** The clock's reading, or null to follow the real one. */
  time: number | null;
  services: HeadlessServices;
  app: App;

  constructor(
    overrides: Partial<HeadlessServices> = {},
    time: number | null = null
  ) {
    this.time = time;
    const clock = {
      offsetAt: (overrides.clock ?? systemClock).offsetAt,
      now: () => this.time ?? systemClock.now()
    };
    this.services = createHeadlessServices({ ...overrides, clock });
    this.app = openApp(this.services);
  }

  /** Drops everything in memory and opens the same storage again. */
  relaunch(): App {
    this.services = { ...this.services, location: createScriptedLocation() };
    this.app = openApp(this.services);
    return this.app;
  }
}
