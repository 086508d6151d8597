import '../../test/setup/hermes';
import { readFlatStrings } from '../../test/support/localeFiles';
import { LANGUAGES } from '../domain/language';
import { createI18n } from './i18n';

const COUNTS = [0, 1, 2, 3, 5, 11, 21, 22, 100];

test.each(LANGUAGES)(
    '%s selects its CLDR plural forms without native Intl.PluralRules',
    (language) => {
        const strings = readFlatStrings(language);
        const { t } = createI18n(language, language);
        const rules = new Intl.PluralRules(language.slice(0, 2));

        const forms = COUNTS.map((count) => t('trips.nights', { count, skipInterpolation: true }));

        expect(forms).toEqual(
            COUNTS.map((count) => strings[`trips.nights_${rules.select(count)}`]),
        );
    },
);
