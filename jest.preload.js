// Runs before the fake timers replace Date. Their replacement cannot be subclassed, so a
// UTCDateMini that extended it would use the machine's time zone.
require('@date-fns/utc/date/mini');
