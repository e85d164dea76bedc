category: seasons
title:
  en: Rtveli, the grape harvest
  ru: Ртвели, сбор винограда
  ka: რთველი
body:
  en: |-
    The harvest usually runs from early September into October, with exact days set by the weather. Many family cellars let guests pick, tread grapes and dip churchkhela, then feed them generously. Book rooms well ahead, wear clothes that can take a stain, and expect slow trucks on every road.
  ru: |-
    Урожай обычно собирают с начала сентября до октября, точные дни зависят от погоды. Во многих семьях гостям дают резать и давить виноград, делать чурчхелу, а потом щедро кормят. Жильё бронируйте заранее, наденьте то, что не жалко, и будьте готовы к грузовикам на дорогах.
  ka: |-
    რთველი ჩვეულებრივ სექტემბრის დასაწყისიდან ოქტომბრამდე გრძელდება, ზუსტი დღეები ამინდზეა დამოკიდებული. ბევრ ოჯახში სტუმარს ყურძენს დააკრეფინებენ, დააწურინებენ, ჩურჩხელას ამოავლებინებენ და მერე სუფრას გაუშლიან. ოთახი ადრე დაჯავშნეთ, ძველი ტანსაცმელი ჩაიცვით და გზებზე ნელ სატვირთოებს ელოდეთ.
