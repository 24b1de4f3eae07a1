import type { ErrorEvent, Exception } from '@sentry/react-native'

const NAME = String.raw`[A-Za-z_$.]{1,40}`

/** The JavaScript engine's and React's own messages, which name only code. */
const NAMES_ONLY_CODE = new RegExp(
  `^(${[
    `Cannot (read|set) property '${NAME}' of (undefined|null)`,
    `Cannot convert (undefined|null) value to object`,
    `Property '${NAME}' doesn't exist`,
    `${NAME} is not a function`,
    'Invalid time value',
    'Maximum (call stack size|update depth) exceeded',
    'Rendered (more|fewer) hooks',
    'Text strings must be rendered within a <Text> component'
  ].join('|')})`
)

function only<Whole extends object, Key extends keyof Whole>(
  whole: Whole | undefined,
  ...keys: Key[]
): Pick<Whole, Key> {
  return Object.fromEntries(keys.map((key) => [key, whole?.[key]])) as Pick<Whole, Key>
}

function whereItBroke({ type, value, mechanism, stacktrace }: Exception): Exception {
  // A stack begins with the message, whose later lines Sentry may take for frames.
  const laterLines = value?.split('\n').slice(1).join() ?? ''
  const frames = stacktrace?.frames
    ?.filter((frame) => frame.colno !== undefined && !laterLines.includes(frame.function ?? '?'))
    .map((frame) => only(frame, 'filename', 'function', 'lineno', 'colno', 'in_app', 'platform'))
  return {
    type,
    value: value?.match(NAMES_ONLY_CODE)?.[0] ?? '(message withheld)',
    mechanism: mechanism && only(mechanism, 'type', 'handled'),
    stacktrace: { frames }
  }
}

/** Builds the event afresh from named fields, so whatever a later SDK adds stays out as well. */
export function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {}
  return {
    ...only(event, 'type', 'event_id', 'timestamp', 'level', 'platform'),
    ...only(event, 'release', 'dist', 'environment', 'sdk', 'debug_meta'),
    contexts: { os: only(os, 'name', 'version'), device: only(device, 'manufacturer', 'model') },
    exception: { values: event.exception?.values?.map(whereItBroke) }
  }
}
