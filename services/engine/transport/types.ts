import type { EngineEvent, EngineRequest } from '@/types/jobs';

/** Carries the job protocol between the app and the engine. */
export interface Transport {
  send(request: EngineRequest): void;
  /** Sets the one listener. */
  listen(listener: (event: EngineEvent) => void): void;
}
