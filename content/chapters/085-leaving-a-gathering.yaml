id: 85
title:
  ar: كفارة المجلس
  en: Expiation at the end of a gathering
topics: [people, praise]
keywords:
  ar: [ختام المجلس, ختم المجلس, نهاية الاجتماع, القيام من المجلس, نهاية الدرس, آخر الجلسة, اللغط]
  en: [end of a meeting, leaving a gathering, closing prayer, after a lesson, end of class, idle talk]
  latin: [kaffaratul majlis, kafaratul majlis, kaffara, majlis se uthne ki dua, mehfil ke baad, penutup majlis]
entries:
  - number: 196
    sources: [Abu Dawud 4859, Tirmidhi 3433]
    items:
      - id: 1961
        name: { ar: كفارة المجلس, en: Kaffarat al-Majlis }
        aliases: [kaffaratul majlis]
        text: >-
          سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ، أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ، أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ.
        meaning: >-
          Glory and praise be to You, O Allah. I bear witness that there is no god but You. I ask
          Your forgiveness and turn to You in repentance.
