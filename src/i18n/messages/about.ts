import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About Ambavi',
    version: 'Version {{version}}',
    intro:
      'Ambavi is Georgian for “story”. It is an audio guide and trip planner for Georgia that works with no signal.',
    contentTitle: 'How the guide is made',
    contentBody:
      'The texts, translations and illustrations are made by an AI model, and the voice is synthetic. They can contain mistakes, so check hours, prices and dates before you rely on them.',
    privacyTitle: 'Privacy',
    privacyAccount:
      'There are no accounts, ads or analytics. Your trips, settings and listening history stay on your phone, and in its own backup if you use one.',
    privacyLocation:
      'Auto-play works on the phone. Directions send your position and your destination to our server, and a trip sends the positions of its stops. The server does not store or log them.',
    privacyPurchases:
      'Apple or Google takes the payment, and we never see your card. The receipt goes to our server to unlock the audio, and is not kept there.',
    privacyNetwork:
      'Our server sees your IP address, as any website does. Online maps come from Apple or Google, who see which area you view.',
    creditsTitle: 'Credits',
    openStreetMap: 'Maps, routes and coordinates ©\u00A0OpenStreetMap contributors, ODbL',
    protomaps: 'The basemap behind the offline maps',
    font: 'Font, SIL Open Font License 1.1',
    icons: 'Icons, MIT License',
    speech: 'The synthetic voice',
    photos: 'Photo credits',
    photoCount: { one: '{{count}} photo', other: '{{count}} photos' },
    photosNote: 'Photos are resized, and may be cropped. Tap one to see its source and licence.',
    noPhotosTitle: 'No photos to credit',
    noPhotos: 'Every picture in the guide is an illustration for now.',
    libraries: 'Open-source libraries',
    libraryCount: { one: '{{count}} library', other: '{{count}} libraries' },
  },
  ru: {
    title: 'Об Ambavi',
    version: 'Версия {{version}}',
    intro:
      '«Амбави» по-грузински значит «история». Это аудиогид и планировщик поездок по Грузии, который работает без связи.',
    contentTitle: 'Как сделан путеводитель',
    contentBody:
      'Тексты, переводы и иллюстрации созданы моделью ИИ, а голос синтезирован. В них возможны ошибки, поэтому проверяйте часы работы, цены и даты.',
    privacyTitle: 'Конфиденциальность',
    privacyAccount:
      'Здесь нет аккаунтов, рекламы и аналитики. Поездки, настройки и история прослушивания хранятся в телефоне и в его резервной копии, если она включена.',
    privacyLocation:
      'Автозапуск работает в самом телефоне. Для маршрута на наш сервер отправляются ваша геопозиция и конечная точка, а для поездки — координаты её остановок. Он их не сохраняет и не записывает в журнал.',
    privacyPurchases:
      'Оплату принимает Apple или Google, вашу карту мы не видим. Чек отправляется на наш сервер, чтобы открыть аудио, и там не хранится.',
    privacyNetwork:
      'Наш сервер, как любой сайт, видит ваш IP-адрес. Онлайн-карты загружаются у Apple или Google, и им видно, какой район вы смотрите.',
    creditsTitle: 'Источники',
    openStreetMap: 'Карты, маршруты и координаты ©\u00A0участники OpenStreetMap, ODbL',
    protomaps: 'Основа офлайн-карт',
    font: 'Шрифт, SIL Open Font License 1.1',
    icons: 'Значки, лицензия MIT',
    speech: 'Синтезированный голос',
    photos: 'Авторы фотографий',
    photoCount: {
      one: '{{count}} фотография',
      few: '{{count}} фотографии',
      many: '{{count}} фотографий',
    },
    photosNote:
      'Фотографии уменьшены и могут быть обрезаны. Нажмите, чтобы открыть источник и лицензию.',
    noPhotosTitle: 'Фотографий пока нет',
    noPhotos: 'Все изображения в путеводителе — иллюстрации.',
    libraries: 'Открытые библиотеки',
    libraryCount: {
      one: '{{count}} библиотека',
      few: '{{count}} библиотеки',
      many: '{{count}} библиотек',
    },
  },
  ka: {
    title: 'Ambavi-ს შესახებ',
    version: 'ვერსია {{version}}',
    intro:
      'Ambavi საქართველოს აუდიოგიდი და მოგზაურობის დამგეგმავია, რომელიც კავშირის გარეშეც მუშაობს.',
    contentTitle: 'როგორ შეიქმნა გზამკვლევი',
    contentBody:
      'ტექსტები, თარგმანები და ილუსტრაციები ხელოვნური ინტელექტის მოდელმა შექმნა, ხმა კი სინთეზურია. შესაძლოა შეცდომებიც იყოს, ამიტომ საათები, ფასები და თარიღები გადაამოწმეთ.',
    privacyTitle: 'კონფიდენციალურობა',
    privacyAccount:
      'აქ არ არის ანგარიშები, რეკლამა და ანალიტიკა. გეგმები, პარამეტრები და მოსმენის ისტორია ტელეფონში რჩება და მის სარეზერვო ასლში, თუ ასეთს იყენებთ.',
    privacyLocation:
      'ავტოჩართვა ტელეფონშივე მუშაობს. მარშრუტის ასაგებად ჩვენს სერვერს თქვენი მდებარეობა და დანიშნულების ადგილი ეგზავნება, გეგმისთვის კი მისი გაჩერებების კოორდინატები. სერვერი მათ არ ინახავს და არ აღრიცხავს.',
    privacyPurchases:
      'გადახდას Apple ან Google იღებს და თქვენს ბარათს ვერ ვხედავთ. ქვითარი აუდიოს გასახსნელად ჩვენს სერვერს ეგზავნება და იქ არ ინახება.',
    privacyNetwork:
      'ჩვენი სერვერი, როგორც ნებისმიერი საიტი, თქვენს IP-მისამართს ხედავს. ონლაინრუკები Apple-იდან ან Google-იდან იტვირთება და ისინი ხედავენ, რომელ არეს ათვალიერებთ.',
    creditsTitle: 'წყაროები',
    openStreetMap: 'რუკები, მარშრუტები და კოორდინატები ©\u00A0OpenStreetMap-ის მონაწილეები, ODbL',
    protomaps: 'ოფლაინრუკების საფუძველი',
    font: 'შრიფტი, SIL Open Font License 1.1',
    icons: 'ხატულები, MIT ლიცენზია',
    speech: 'სინთეზური ხმა',
    photos: 'ფოტოების ავტორები',
    photoCount: '{{count}} ფოტო',
    photosNote:
      'ფოტოები შემცირებულია და შესაძლოა ჩამოჭრილიც იყოს. წყაროსა და ლიცენზიის სანახავად შეეხეთ ფოტოს.',
    noPhotosTitle: 'ფოტოები ჯერ არ არის',
    noPhotos: 'გზამკვლევში ყველა სურათი ილუსტრაციაა.',
    libraries: 'ღია კოდის ბიბლიოთეკები',
    libraryCount: '{{count}} ბიბლიოთეკა',
  },
});
