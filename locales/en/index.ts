import common from './common.json';
import learn from './learn.json';
import mosque from './mosque.json';
import places from './places.json';
import prayer from './prayer.json';
import qibla from './qibla.json';
import quran from './quran.json';
import recitation from './recitation.json';
import reminders from './reminders.json';
import settings from './settings.json';
import today from './today.json';

export const strings = {
  common,
  today,
  settings,
  mosque,
  places,
  qibla,
  reminders,
  prayer,
  learn,
  quran,
  recitation,
};
