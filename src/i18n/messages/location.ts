import { defineMessages } from '../defineMessages';

export const location = defineMessages({
  en: {
    explainTitle: 'Let stories find you',
    explainBody:
      'Ambavi uses your location to show you on the map and to start each story as you arrive, with the screen off too during a tour. It leaves the phone only when you ask for directions, and is never stored.',
    continue: 'Continue',
    notNow: 'Not now',
    allow: 'Allow',
    openSettings: 'Settings',
    undetermined: 'Location is not allowed yet.',
    denied: 'Location access is denied.',
    approximate: 'Turn on precise location.',
    servicesDisabled: 'Location services are off.',
    autoPlayOff: 'Auto-play is off, so press play at each stop.',
  },
  ru: {
    explainTitle: 'Рассказы найдут вас сами',
    explainBody:
      'Геопозиция нужна, чтобы показывать вас на карте и включать рассказы у остановок, во время экскурсии даже с выключенным экраном. Она покидает телефон, только когда вы строите маршрут, и нигде не хранится.',
    continue: 'Продолжить',
    notNow: 'Не сейчас',
    allow: 'Разрешить',
    openSettings: 'Настройки',
    undetermined: 'Нужен доступ к геопозиции.',
    denied: 'Доступ к геопозиции запрещён.',
    approximate: 'Включите точную геопозицию.',
    servicesDisabled: 'Службы геолокации выключены.',
    autoPlayOff: 'Автозапуск выключен, включайте рассказы вручную.',
  },
  ka: {
    explainTitle: 'ამბები თავად მოგაგნებთ',
    explainBody:
      'Ambavi მდებარეობას იყენებს, რომ რუკაზე გაჩვენოთ და მისვლისას ამბავი ჩართოს, ტურის დროს გამორთული ეკრანითაც. ის ტელეფონიდან მხოლოდ მარშრუტის მოთხოვნისას იგზავნება და არსად ინახება.',
    continue: 'გაგრძელება',
    notNow: 'ახლა არა',
    allow: 'დაშვება',
    openSettings: 'პარამეტრები',
    undetermined: 'საჭიროა მდებარეობაზე წვდომა.',
    denied: 'მდებარეობაზე წვდომა არ არის.',
    approximate: 'ჩართეთ ზუსტი მდებარეობა.',
    servicesDisabled: 'მდებარეობის სერვისები გამორთულია.',
    autoPlayOff: 'ავტოჩართვა გამორთულია, აუდიო თავად ჩართეთ.',
  },
});
