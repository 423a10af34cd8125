id: 48
title:
  ar: ما يعوذ به الأولاد
  en: Seeking protection for children
topics: [home, distress]
keywords:
  ar: [تحصين الأطفال, رقية الأطفال, العين, الحسد, حفظ الأبناء, حماية الطفل, تحصين العيال, الرضيع]
  en: [protect my child, kids, baby, evil eye, envy, son, daughter, keep children safe]
  latin: [ruqyah, nazar, nazar ki dua, buri nazar, bachon ki hifazat, aulad, hasad, ayn]
entries:
  - number: 146
    sources: [Bukhari 3371]
    items:
      - id: 1461
        text: >-
          أُعِيذُكُمَا بِكَلِمَاتِ اللَّهِ التَّامَّةِ، مِنْ كُلِّ شَيْطَانٍ وَهَامَّةٍ، وَمِنْ كُلِّ عَيْنٍ لَامَّةٍ.
        meaning: >-
          I seek refuge for you both in the perfect words of Allah, from every devil and venomous
          creature, and from every harmful eye.
        note:
          ar: >-
            كان رسول الله صلى الله عليه وسلم يعوذ الحسن والحسين رضي الله عنهما بهذه الكلمات. والخطاب
            فيها لاثنين؛ وللواحد «أُعِيذُكَ»، وللواحدة «أُعِيذُكِ»، وللجماعة «أُعِيذُكُمْ».
          en: >-
            The Messenger of Allah (peace and blessings be upon him) used to seek protection for
            al-Hasan and al-Husayn (may Allah be pleased with them) with these words. The first word
            addresses two children: for one boy it is “uʿīdhuka”, for one girl “uʿīdhuki”, and for
            several “uʿīdhukum”.
