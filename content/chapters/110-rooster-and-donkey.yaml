id: 110
title:
  ar: الدعاء عند سماع صياح الديك ونهيق الحمار
  en: Hearing a rooster crow or a donkey bray
topics: [nature]
keywords:
  ar: [صوت الديك, صوت الحمار, أذان الديك, الديوك, الحمير, أصوات الحيوانات]
  en: [rooster crowing, cockerel, cock crow, donkey braying, animal sounds, farm]
  latin: [siyah ad-dik, nahiq al-himar, murgh ki awaz, murghe ki azan, gadhe ki awaz]
entries:
  - number: 228
    sources: [Bukhari 3303, Muslim 2729]
    items:
      - id: 2281
        kind: guidance
        text: >-
          «إِذَا سَمِعْتُمْ صِيَاحَ الدِّيَكَةِ فَاسْأَلُوا اللَّهَ مِنْ فَضْلِهِ، فَإِنَّهَا رَأَتْ مَلَكًا، وَإِذَا سَمِعْتُمْ نَهِيقَ
          الْحِمَارِ فَتَعَوَّذُوا بِاللَّهِ مِنَ الشَّيْطَانِ، فَإِنَّهُ رَأَى شَيْطَانًا».
        meaning: >-
          “When you hear roosters crow, ask Allah for His bounty, for they have seen an angel. And
          when you hear a donkey bray, seek refuge in Allah from Satan, for it has seen a devil.”
