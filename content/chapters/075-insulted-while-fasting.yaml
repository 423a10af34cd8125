id: 75
title:
  ar: ما يقول الصائم إذا سابه أحد
  en: When insulted while fasting
topics: [food, people]
keywords:
  ar: [اللهم إني صائم, الشتم, السب, شجار في رمضان, خناقة, استفزاز, آداب الصيام]
  en: [I am fasting, argument in Ramadan, sworn at, provoked, quarrel, verbal abuse]
  latin: [inni saim, inni saaim, roze mein gali, roze mein jhagra, main roze se hoon]
entries:
  - number: 186
    sources: [Bukhari 1894, Muslim 1151]
    items:
      - id: 1861
        text: >-
          إِنِّي صَائِمٌ، إِنِّي صَائِمٌ.
        meaning: >-
          I am fasting, I am fasting.
