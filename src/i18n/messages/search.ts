import { defineMessages } from '../defineMessages';

export const search = defineMessages({
  en: {
    clear: 'Clear search',
    destination: 'Destination',
    tour: 'Audio tour',
    hint: 'Type a name in English, Russian or Georgian. Search works with no signal.',
    suggestions: 'Try one of these',
    noResultsTitle: 'Nothing found for “{{query}}”',
    noResultsBody: 'Try fewer words, or just the start of the name.',
  },
  ru: {
    clear: 'Очистить поиск',
    destination: 'Направление',
    tour: 'Аудиоэкскурсия',
    hint: 'Введите название по-русски, по-английски или по-грузински. Поиск работает без связи.',
    suggestions: 'Например',
    noResultsTitle: 'По запросу «{{query}}» ничего нет',
    noResultsBody: 'Уберите лишние слова или введите только начало названия.',
  },
  ka: {
    clear: 'ძიების გასუფთავება',
    destination: 'მიმართულება',
    tour: 'აუდიოტური',
    hint: 'აკრიფეთ სახელი ქართულად, ინგლისურად ან რუსულად. ძიება კავშირის გარეშეც მუშაობს.',
    suggestions: 'მაგალითად',
    noResultsTitle: '„{{query}}“ ვერ მოიძებნა',
    noResultsBody: 'სცადეთ ნაკლები სიტყვა ან მხოლოდ სახელის დასაწყისი.',
  },
});
