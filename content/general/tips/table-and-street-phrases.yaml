category: phrases
title:
  en: At the table and in the street
  ru: За столом и на улице
  ka: სუფრასთან და ქუჩაში
body:
  en: |-
    How much is it: ra ghirs (rah gheers, with a French r for gh).

    Where is: sad aris (sahd ah-rees).

    Please: tu sheidzleba (too shay-dzleh-bah).

    The bill: angarishi (ahn-gah-ree-shee).

    It is delicious: gemrielia (gem-ree-eh-lee-ah, with a hard g).

    I do not understand: ver gavige (vehr gah-vee-geh).

    Help me: damekhmaret (dah-mekh-mah-ret).
  ru: |-
    Сколько стоит — ра гирс («г» гортанное, похоже на французское «р»).

    Где находится — сад арис.

    Пожалуйста — ту шеидзлеба.

    Счёт — ангариши.

    Вкусно — гемриэлиа.

    Не понимаю — вер гавиге.

    Помогите — дамехмарет.

    Прежде чем заговорить по-русски, поздоровайтесь по-грузински и спросите, какой язык удобнее: молодёжь чаще выбирает английский.
  ka: |-
    ეს ფრაზები სტუმარს დამოუკიდებლად სიარულში დაეხმარება.

    ფასის კითხვა: რა ღირს?

    გზის კითხვა: სად ა-რის?

    თხოვნა: თუ შე-იძ-ლე-ბა.

    რესტორანში: ან-გა-რი-ში.

    მასპინძლის შექება: გემ-რი-ე-ლი-ა.

    გაუგებრობისას: ვერ გა-ვი-გე.

    გასაჭირში: და-მეხ-მა-რეთ.
