/** What is kept of an error. Its message is left out, since a message may quote what the user typed. */
export interface Fault {
  name?: string;
  code?: string;
  field?: string;
  recordType?: string;
  recordId?: string;
  /** Places in the app's own code, innermost first. */
  stack?: string[];
}

const KEPT = ['name', 'code', 'field', 'recordType', 'recordId'] as const;
const IDENTIFIER = /^[\w.:-]{1,80}$/;
const STACK_FRAME = /^(?:\s+at |[\w$.<>/*]*@).*?([\w.-]{1,80}\.(?:js|jsbundle|bundle):\d+:\d+)\)?$/;
const LONGEST_LINE = 400;
const MOST_FRAMES = 6;
const MOST_CAUSES = 3;

function framesOf({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => STACK_FRAME.exec(line.slice(0, LONGEST_LINE))?.[1] ?? [])
    .slice(0, MOST_FRAMES);
}

function faultOf(error: object): Fault {
  const fault: Fault = {};
  for (const key of KEPT) {
    const value: unknown = Reflect.get(error, key);
    if (typeof value === 'string' && IDENTIFIER.test(value)) fault[key] = value;
  }
  return error instanceof Error ? { ...fault, stack: framesOf(error) } : fault;
}

/** An error, then what caused it. */
export function faultsOf(error: unknown, room: number = MOST_CAUSES): Fault[] {
  if (room === 0 || typeof error !== 'object' || error === null) return [];
  return [faultOf(error), ...faultsOf(Reflect.get(error, 'cause'), room - 1)];
}

/** "StorageWriteError, from QuotaExceededError". */
export function describeFaults(faults: readonly Fault[]): string {
  return faults.map((fault) => KEPT.flatMap((key) => fault[key] ?? []).join(' ')).join(', from ');
}
