/** `askable`: the system will still show its prompt. `unavailable`: this platform has no notifications. */
export type PushAccess = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface PushMessage {
  reminderId: string;
  /** False for one that arrives while the app is open. */
  wasTapped: boolean;
}

export interface PlannedPush {
  reminderId: string;
  title: string;
  body: string;
  /** Epoch milliseconds on the phone's own clock. */
  at: number;
}

export interface PushChannel {
  /** The token that names this installation, or `null` where nothing can be delivered. */
  register(): Promise<string | null>;
  /** Also reports the tap that started the app. Answers how to stop listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** Never shows a prompt. */
  readAccess(): Promise<PushAccess>;
  askForAccess(): Promise<PushAccess>;
  /** Replaces all that is scheduled. */
  schedule(pushes: PlannedPush[]): Promise<void>;
  /** Removes what is scheduled and what has been shown. */
  clear(): Promise<void>;
}
