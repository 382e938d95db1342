// shpjs reads `self` while it loads; React Native defines it and Node does not.
globalThis.self = globalThis;
