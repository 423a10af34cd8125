id: 52
title:
  ar: تلقين المحتضر
  en: Prompting someone who is dying
topics: [sickness]
keywords:
  ar: [تلقين الشهادة, الاحتضار, عند الموت, آخر الكلام, خروج الروح, حسن الخاتمة]
  en: [last words, deathbed, final moments, passing away, testimony of faith at death, end of life]
  latin: [talqin, talqeen, kalima, marte waqt kalma, shahada at death, maut ke waqt]
entries:
  - number: 153
    sources: [Abu Dawud 3116]
    items:
      - id: 1531
        text: >-
          لَا إِلَهَ إِلَّا اللَّهُ.
        meaning: >-
          There is no god but Allah.
        note:
          ar: يلقن المحتضر هذه الكلمة.
          en: The dying person is prompted to say these words.
        virtue:
          ar: من كان آخر كلامه لا إله إلا الله دخل الجنة.
          en: Anyone whose last words are “There is no god but Allah” will enter Paradise.
