import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  en: {
    userPosition: 'Your position',
    recentre: 'Centre on my position',
    showAll: 'Show the whole route',
    cluster: { one: '{{count}} pin. Zoom in', other: '{{count}} pins. Zoom in' },
    schematic: 'Schematic map',
    notDownloaded: 'This map is not downloaded.',
    chooseDestination: 'Choose a destination',
    findingPosition: 'Finding your position…',
    needsPosition: 'Directions need your location',
    walkingRoute: 'Walking route',
  },
  ru: {
    userPosition: 'Вы здесь',
    recentre: 'Показать, где я',
    showAll: 'Показать весь маршрут',
    cluster: {
      one: '{{count}} метка. Приблизить',
      few: '{{count}} метки. Приблизить',
      many: '{{count}} меток. Приблизить',
    },
    schematic: 'Схематичная карта',
    notDownloaded: 'Эта карта не скачана.',
    chooseDestination: 'Выберите направление',
    findingPosition: 'Определяем, где вы…',
    needsPosition: 'Для маршрута нужна геопозиция',
    walkingRoute: 'Пеший маршрут',
  },
  ka: {
    userPosition: 'თქვენი მდებარეობა',
    recentre: 'ჩემი მდებარეობის ჩვენება',
    showAll: 'მთელი მარშრუტის ჩვენება',
    cluster: '{{count}} ნიშნული. მიახლოება',
    schematic: 'სქემატური რუკა',
    notDownloaded: 'ეს რუკა ჩამოტვირთული არ არის.',
    chooseDestination: 'აირჩიეთ მიმართულება',
    findingPosition: 'ვადგენთ თქვენს მდებარეობას…',
    needsPosition: 'მარშრუტს თქვენი მდებარეობა სჭირდება',
    walkingRoute: 'საფეხმავლო მარშრუტი',
  },
});
