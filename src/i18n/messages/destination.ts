import { defineMessages } from '../defineMessages';

export const destination = defineMessages({
  en: {
    openMap: 'Open map',
    places: 'Places & events',
    sights: 'Sights',
    tips: 'Travel tips',
    tours: 'Audio tours',
    noTours: 'No tours here yet. The sights are free to explore.',
    guideTitle: 'Free city guide',
    guideBody: 'The street map and the stories of all free sights, on your phone with no signal.',
  },
  ru: {
    openMap: 'Открыть карту',
    places: 'Заведения и события',
    sights: 'Что посмотреть',
    tips: 'Советы',
    tours: 'Аудиоэкскурсии',
    noTours: 'Экскурсий пока нет. Места открыты бесплатно.',
    guideTitle: 'Бесплатный путеводитель',
    guideBody: 'Карта улиц и рассказы обо всех бесплатных местах — в телефоне, без связи.',
  },
  ka: {
    openMap: 'რუკის გახსნა',
    places: 'დასვენება და ღონისძიებები',
    sights: 'სანახავი',
    tips: 'რჩევები',
    tours: 'აუდიოტურები',
    noTours: 'ტურები ჯერ არ არის. სანახავი ადგილები უფასოა.',
    guideTitle: 'უფასო გზამკვლევი',
    guideBody: 'ქუჩების რუკა და ყველა უფასო ადგილის ამბავი ტელეფონში, კავშირის გარეშე.',
  },
});
