id: 23
title:
  ar: الصلاة على النبي صلى الله عليه وسلم بعد التشهد
  en: Blessings on the Prophet after the tashahhud
topics: [prayer, praise]
keywords:
  ar: [الصلاة الإبراهيمية, الصلوات الإبراهيمية, الصلاة على الرسول, تكملة التشهد, بعد التحيات, التشهد الأخير]
  en: [abrahamic prayer, blessings on Muhammad, salutations on the Prophet, second half of the tashahhud, final sitting]
  latin: [salawat, salat ibrahimiyyah, durood, darood, durood e ibrahim, darood ibrahimi, durood sharif, selawat]
entries:
  - number: 53
    sources: [Bukhari 3370, Muslim 406]
    items:
      - id: 531
        role: alternative
        name: { ar: الصلاة الإبراهيمية, en: As-Salat al-Ibrahimiyyah }
        aliases: [durood ibrahim, darood e ibrahimi, salawat ibrahimiyah, abrahamic prayer]
        text: >-
          اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ.
        meaning: >-
          O Allah, bestow Your grace on Muhammad and on the family of Muhammad, as You bestowed
          Your grace on Ibrahim and on the family of Ibrahim. Truly, You are Praiseworthy and
          Glorious. O Allah, bless Muhammad and the family of Muhammad, as You blessed Ibrahim and
          the family of Ibrahim. Truly, You are Praiseworthy and Glorious.
  - number: 54
    sources: [Bukhari 3369, Muslim 407]
    items:
      - id: 541
        role: alternative
        text: >-
          اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى أَزْوَاجِهِ وَذُرِّيَّتِهِ، كَمَا صَلَّيْتَ عَلَى آلِ إِبْرَاهِيمَ، وَبَارِكْ عَلَى مُحَمَّدٍ وَعَلَى أَزْوَاجِهِ وَذُرِّيَّتِهِ، كَمَا بَارَكْتَ عَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ.
        meaning: >-
          O Allah, bestow Your grace on Muhammad and on his wives and descendants, as You bestowed
          Your grace on the family of Ibrahim; and bless Muhammad and his wives and descendants,
          as You blessed the family of Ibrahim. Truly, You are Praiseworthy and Glorious.
