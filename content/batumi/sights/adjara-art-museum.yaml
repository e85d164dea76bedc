name:
  en: Adjara Art Museum
  ru: Музей искусств Аджарии
  ka: აჭარის ხელოვნების მუზეუმი
sightType: gallery
lat: 41.64862
lng: 41.63386
osmId: way/96037255
illustration: gallery-1
description:
  en: |-
    Behind this solemn mid-century front is a collection small enough to see during one Batumi downpour. It makes a good introduction to Georgian painting of the twentieth century, with names such as Lado Gudiashvili and Elene Akhvlediani, who both worked in Paris in the 1920s and then came home to make their way under Soviet rule. Give some time to the local painters too, and to their views of a much lower city.
  ru: |-
    За строгим фасадом середины прошлого века хранится собрание, которое можно осмотреть за один батумский ливень. Это хорошее введение в грузинскую живопись: здесь есть Ладо Гудиашвили и Елена Ахвледиани, работавшие в двадцатые годы в Париже и вернувшиеся на советскую родину. Уделите время и местным художникам, писавшим ещё невысокий Батуми.
  ka: |-
    გასული საუკუნის შუა წლების მკაცრი ფასადის მიღმა კოლექციაა, რომელსაც ერთი ბათუმური თავსხმის განმავლობაში დაათვალიერებთ. ის ქართული ფერწერის კარგი შესავალია: აქ არიან ლადო გუდიაშვილი და ელენე ახვლედიანი, რომლებიც ოციან წლებში პარიზში მუშაობდნენ და შემდეგ სამშობლოში დაბრუნდნენ. დრო დაუთმეთ ადგილობრივ მხატვრებსაც, ჯერ კიდევ დაბალ ბათუმს რომ ხატავდნენ.
