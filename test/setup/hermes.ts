// Node implements these APIs and Hermes does not. Deleting them makes a use fail here too.
for (const name of [
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
]) {
    Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatRange');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Object, 'groupBy');
Reflect.deleteProperty(Map, 'groupBy');
