import {useTranslation} from 'react-i18next';
import {joinParts} from '@/shared/i18n/joinParts';

interface Attribution {
  subject: string;
  credit: string;
  url?: string;
}

export function useAttributions(): Attribution[] {
  const {t} = useTranslation();
  const publicDomain = t('about.publicDomain');
  return [
    {
      subject: t('about.subjects.map'),
      credit: joinParts(t('about.openStreetMap'), 'ODbL 1.0'),
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      subject: t('about.subjects.cities'),
      credit: joinParts('GeoNames', 'CC BY 4.0'),
      url: 'https://www.geonames.org',
    },
    {
      subject: t('about.subjects.countries'),
      credit: joinParts('Natural Earth', publicDomain),
      url: 'https://www.naturalearthdata.com',
    },
    {
      subject: t('about.subjects.timeZones'),
      credit: joinParts('Timezone Boundary Builder', 'ODbL 1.0'),
      url: 'https://github.com/evansiroky/timezone-boundary-builder',
    },
    {
      subject: t('about.subjects.timeRules'),
      credit: joinParts('IANA', publicDomain),
      url: 'https://www.iana.org/time-zones',
    },
    {
      subject: t('about.subjects.font'),
      credit: joinParts('Roboto', 'SIL OFL 1.1'),
      url: 'https://openfontlicense.org',
    },
    {
      subject: t('about.subjects.exchangeRates'),
      credit: t('about.centralBank'),
      url: 'https://www.ecb.europa.eu',
    },
    {subject: t('about.subjects.tolls'), credit: t('about.tollSources')},
    {subject: t('about.subjects.feeds'), credit: t('about.feedSources')},
  ];
}
