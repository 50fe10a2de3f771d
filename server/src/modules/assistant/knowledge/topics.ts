import type {TopicCategory} from '@domain/chat';
import type {LanguageFile} from './languageFile';

export type ArticleId = keyof LanguageFile['articles'];
export type RouteTopicId = keyof LanguageFile['routeTopics'];
export type TopicId = ArticleId | RouteTopicId;

export interface Topic {
  category: TopicCategory;
  /** Citations, in a notation that needs no translation. */
  sources?: string[];
  /** The topic does not answer a question that names another country. */
  countries?: string[];
  /** The topic is about the rules of one state, so an overview outranks it when no country is named. */
  isNational?: boolean;
}

export const citeDrivingTimeArticle = (article: string) => `(EC) 561/2006 Art. ${article}`;
const citeTachographArticle = (article: string) => `(EU) 165/2014 Art. ${article}`;

function defineNationalTopic(category: TopicCategory, countries: string[], sources: string[]): Topic {
  return {category, countries, sources, isNational: true};
}

export const TOPICS: Record<TopicId, Topic> = {
  nextStop: {category: 'route'},
  routeTolls: {category: 'route'},
  cheapestFuel: {category: 'route'},

  breaks: {category: 'drivingTime', sources: [citeDrivingTimeArticle('4(d), 7')]},
  splitBreak: {category: 'drivingTime', sources: [citeDrivingTimeArticle('7')]},
  dailyDriving: {category: 'drivingTime', sources: [citeDrivingTimeArticle('6(1)')]},
  weeklyDriving: {category: 'drivingTime', sources: [citeDrivingTimeArticle('6(2), 6(3)')]},
  dailyRest: {category: 'drivingTime', sources: [citeDrivingTimeArticle('4(g), 8(2), 8(4)')]},
  weeklyRest: {category: 'drivingTime', sources: [citeDrivingTimeArticle('8(6), 8(6b), 8(7)')]},
  restInCab: {category: 'drivingTime', sources: [citeDrivingTimeArticle('8(8)')]},
  returnHome: {category: 'drivingTime', sources: [citeDrivingTimeArticle('8(8a)')]},
  doubleManning: {category: 'drivingTime', sources: [citeDrivingTimeArticle('4(o), 7, 8(5)')]},
  ferry: {category: 'drivingTime', sources: [citeDrivingTimeArticle('9(1)')]},
  exceedingLimits: {category: 'drivingTime', sources: [citeDrivingTimeArticle('12')]},
  workingTime: {category: 'drivingTime', sources: ['2002/15/EC Art. 4, 5, 7']},

  vans: {category: 'tachograph', sources: [citeDrivingTimeArticle('2(1), 3(ha)')]},
  tachographModes: {category: 'tachograph', sources: [citeTachographArticle('34(5)')]},
  manualEntries: {category: 'tachograph', sources: [citeTachographArticle('34')]},
  lostCard: {category: 'tachograph', sources: [citeTachographArticle('29, 35')]},
  tachographFault: {category: 'tachograph', sources: [citeTachographArticle('23, 37')]},
  tachographDownload: {
    category: 'tachograph',
    sources: ['(EU) 581/2010 Art. 1', citeTachographArticle('33')],
  },
  roadsideCheck: {category: 'tachograph', sources: [citeTachographArticle('36')]},

  tunnelCodes: {category: 'adr', sources: ['ADR 8.6.3, 8.6.4']},
  adrEquipment: {category: 'adr', sources: ['ADR 8.1.4, 8.1.5']},
  adrDocuments: {category: 'adr', sources: ['ADR 5.3.2, 5.4.1, 8.1.2']},
  adrSmallLoads: {category: 'adr', sources: ['ADR 1.1.3.6']},
  adrTraining: {category: 'adr', sources: ['ADR 8.2']},
  adrClasses: {category: 'adr', sources: ['ADR 2.1.1.1']},

  tollOverview: {
    category: 'tolls',
    countries: 'BE BG CH CZ DK EE ES FR GB GR HR HU IT LT LU LV NL PT RO SE SI SK'.split(' '),
  },
  tollGermany: defineNationalTopic('tolls', ['DE'], ['BFStrMG § 1, § 3']),
  tollAustria: defineNationalTopic('tolls', ['AT'], ['BStMG § 6, § 10']),
  tollPoland: defineNationalTopic('tolls', ['PL'], ['Ustawa o drogach publicznych, art. 13']),

  bansOverview: {
    category: 'roadRules',
    countries: 'BE CZ DK EE ES FI GR HR HU IT LT LU LV NL NO RO SE SI SK'.split(' '),
  },
  bansGermany: defineNationalTopic('roadRules', ['DE'], ['StVO § 30(3)', 'FerReiseV § 1']),
  bansAustria: defineNationalTopic('roadRules', ['AT'], ['StVO 1960 § 42']),
  bansSwitzerland: defineNationalTopic('roadRules', ['CH', 'LI'], ['VRV Art. 91']),
  bansFrance: defineNationalTopic('roadRules', ['FR'], ['Arrêté du 16 avril 2021, art. 1']),
  bansPoland: defineNationalTopic('roadRules', ['PL'], ['Dz. U. 2023 poz. 2423 § 2']),
  speedLimits: {category: 'roadRules', countries: 'AT BE CH CZ DE ES FR HU IT NL PL'.split(' ')},

  loadSecuring: {category: 'load', sources: ['2014/47/EU Art. 13', 'EN 12195-1']},
  dimensions: {category: 'load', sources: ['96/53/EC Annex I']},
  weights: {category: 'load', sources: ['96/53/EC Annex I']},
  cmrDamage: {category: 'load', sources: ['CMR Art. 8, 23, 30']},

  dailyCheck: {category: 'maintenance'},
  servicing: {category: 'maintenance', sources: ['2014/45/EU Art. 5']},
  tyres: {category: 'maintenance', sources: ['StVZO § 36'], countries: ['AT', 'DE', 'FR', 'GB', 'PL']},
  winterTyres: {
    category: 'maintenance',
    sources: ['StVO § 2(3a)', 'KFG 1967 § 102'],
    countries: ['AT', 'DE'],
  },

  warningLights: {category: 'warningLights'},
  oilPressure: {category: 'warningLights'},
  overheating: {category: 'warningLights'},
  airPressure: {category: 'warningLights'},
  particulateFilter: {category: 'warningLights'},

  breakdown: {category: 'breakdowns'},
  accident: {category: 'breakdowns'},
  flatTyre: {category: 'breakdowns'},
  jumpStart: {category: 'breakdowns'},

  adBlue: {category: 'fuel'},
  misfuelling: {category: 'fuel'},
  winterDiesel: {category: 'fuel'},
  fuelSaving: {category: 'fuel'},
};

export const TOPIC_IDS = Object.keys(TOPICS) as TopicId[];

export function isRouteTopic(topicId: TopicId): topicId is RouteTopicId {
  return TOPICS[topicId].category === 'route';
}
