id: 22
title:
  ar: التشهد
  en: The tashahhud
topics: [prayer]
keywords:
  ar: [التحيات, التشهد الأول, التشهد الأوسط, التشهد الأخير, صيغة التشهد, الجلوس في الصلاة]
  en: [sitting in prayer, testimony in prayer, first sitting, final sitting, greetings in prayer, second rakah]
  latin: [tashahhud, tashahud, attahiyat, attahiyyatu lillahi, tahiyat, athahiyat, qadah, namaz mein attahiyat]
entries:
  - number: 52
    sources: [Bukhari 831, Muslim 402]
    items:
      - id: 521
        name: { ar: التحيات, en: At-Tahiyyat }
        aliases: [attahiyat, tahiyat, tashahhud]
        text: >-
          التَّحِيَّاتُ لِلَّهِ وَالصَّلَوَاتُ وَالطَّيِّبَاتُ، السَّلَامُ عَلَيْكَ أَيُّهَا النَّبِيُّ وَرَحْمَةُ اللَّهِ وَبَرَكَاتُهُ، السَّلَامُ عَلَيْنَا وَعَلَى عِبَادِ اللَّهِ الصَّالِحِينَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ، وَأَشْهَدُ أَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ.
        meaning: >-
          To Allah belong all greetings of honour, all prayers and all that is good. Peace be upon you, O Prophet, with the mercy of Allah and His blessings. Peace be upon us and upon Allah’s righteous servants. I bear witness that there is no god but Allah, and I bear witness that Muhammad is His servant and His Messenger.
