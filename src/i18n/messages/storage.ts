import { defineMessages } from '../defineMessages';

export const storage = defineMessages({
  en: {
    writeFailed: 'Your latest changes are not saved. Free some space on the phone.',
    corrupt: 'Some saved data was damaged and has been set aside.',
    newerVersion: 'Some data is from a newer Ambavi. Update the app to save changes.',
    readFailed: 'Saved data could not be read, so changes are not saved. Restart the app.',
  },
  ru: {
    writeFailed: 'Последние изменения не сохранены. Освободите место на телефоне.',
    corrupt: 'Часть сохранённых данных повреждена и отложена в резервную копию.',
    newerVersion:
      'Часть данных создана в более новой версии. Обновите Ambavi, чтобы сохранять изменения.',
    readFailed: 'Не удалось прочитать данные, изменения не сохраняются. Перезапустите приложение.',
  },
  ka: {
    writeFailed: 'ბოლო ცვლილებები არ შენახულა. გაათავისუფლეთ ადგილი ტელეფონში.',
    corrupt: 'შენახული მონაცემების ნაწილი დაზიანდა და ცალკე გადაინახა.',
    newerVersion: 'მონაცემების ნაწილი ახალი ვერსიიდანაა. ცვლილებების შესანახად განაახლეთ Ambavi.',
    readFailed: 'მონაცემები ვერ წავიკითხეთ, ცვლილებები არ ინახება. ხელახლა გაუშვით აპი.',
  },
});
