id: 62
title:
  ar: دعاء الرعد
  en: Hearing thunder
topics: [nature]
keywords:
  ar: [البرق, الصواعق, صوت الرعد, عاصفة رعدية, سماع الرعد]
  en: [thunderstorm, lightning, storm, thunderclap, bad weather]
  latin: [raad, rad, barq, bijli ki dua, badal garajne ki dua, garaj chamak]
entries:
  - number: 168
    sources: [al-Adab al-Mufrad 723]
    items:
      - id: 1681
        text: >-
          سُبْحَانَ الَّذِي يُسَبِّحُ الرَّعْدُ بِحَمْدِهِ، وَالْمَلَائِكَةُ مِنْ خِيفَتِهِ.
        meaning: >-
          Glory be to Him whom the thunder glorifies with His praise, as do the angels in awe of
          Him.
        note:
          ar: كان عبد الله بن الزبير رضي الله عنهما إذا سمع الرعد ترك الحديث وقال هذا.
          en: >-
            When the Companion Abdullah ibn al-Zubayr (may Allah be pleased with him and his father)
            heard thunder, he would stop talking and say this.
