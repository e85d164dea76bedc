import { defineMessages } from '../defineMessages';

export const tipCategories = defineMessages({
  en: {
    arrival: 'Getting there',
    transport: 'Transport',
    money: 'Money',
    connectivity: 'Phone and internet',
    etiquette: 'Etiquette',
    food: 'Food and drink',
    safety: 'Safety',
    seasons: 'When to go',
    phrases: 'Language',
  },
  ru: {
    arrival: 'Как добраться',
    transport: 'Транспорт',
    money: 'Деньги',
    connectivity: 'Связь и интернет',
    etiquette: 'Этикет',
    food: 'Еда и напитки',
    safety: 'Безопасность',
    seasons: 'Когда ехать',
    phrases: 'Язык',
  },
  ka: {
    arrival: 'როგორ ჩახვიდეთ',
    transport: 'ტრანსპორტი',
    money: 'ფული',
    connectivity: 'კავშირი და ინტერნეტი',
    etiquette: 'ეტიკეტი',
    food: 'საჭმელი და სასმელი',
    safety: 'უსაფრთხოება',
    seasons: 'როდის ჩახვიდეთ',
    phrases: 'ენა',
  },
});
