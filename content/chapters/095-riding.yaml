id: 95
title:
  ar: دعاء الركوب
  en: Riding or boarding a vehicle
topics: [travel]
keywords:
  ar: [السيارة, ركوب السيارة, ركوب الدابة, الطائرة, الطيارة, القطار, الباص, العربية, السفينة, القيادة, المواصلات]
  en: [car, driving, travel, transport, plane, flight, bus, train, boat, bike, commute, mount]
  latin: [sawari ki dua, gari ki dua, gaadi, rukub, safar, jahaz, naik kendaraan]
entries:
  - number: 206
    sources: [Abu Dawud 2602, Tirmidhi 3446]
    items:
      - id: 2061
        aliases: [subhanalladhi sakhkhara lana, subhanallazi sakhara lana]
        text: >-
          بِسْمِ اللَّهِ، وَالْحَمْدُ لِلَّهِ، <43:13-14@12-24> الْحَمْدُ لِلَّهِ، الْحَمْدُ لِلَّهِ، الْحَمْدُ لِلَّهِ، اللَّهُ أَكْبَرُ،
          اللَّهُ أَكْبَرُ، اللَّهُ أَكْبَرُ، سُبْحَانَكَ اللَّهُمَّ إِنِّي ظَلَمْتُ نَفْسِي فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ
          الذُّنُوبَ إِلَّا أَنْتَ.
        meaning: >-
          In the name of Allah, and all praise is for Allah. “Glory be to Him who has put this at
          our service, when we could not have mastered it ourselves, and to our Lord we shall surely
          return.” All praise is for Allah, all praise is for Allah, all praise is for Allah. Allah
          is the Greatest, Allah is the Greatest, Allah is the Greatest. Glory be to You, O Allah. I
          have wronged myself, so forgive me, for no one forgives sins but You.
