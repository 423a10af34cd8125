id: 125
title:
  ar: دعاء من خشي أن يصيب شيئا بعينه
  en: When you fear giving the evil eye
topics: [distress, people]
keywords:
  ar: [العين, الحسد, الإصابة بالعين, الإعجاب بشيء, الدعاء بالبركة, التبريك, ما شاء الله, اللهم بارك]
  en: [evil eye, envy, jealousy, admiring something, seeing something you like, asking for blessing, jinx]
  latin: [nazar, nazar ki dua, buri nazar, nazr e bad, ayn, hasad, barakah, mashallah, allahumma barik, tabarakallah]
entries:
  - number: 244
    sources: [Ibn Majah 3509]
    items:
      - id: 2441
        kind: guidance
        text: >-
          «إِذَا رَأَى أَحَدُكُمْ مِنْ أَخِيهِ، أَوْ مِنْ نَفْسِهِ، أَوْ مِنْ مَالِهِ مَا يُعْجِبُهُ، فَلْيَدْعُ لَهُ بِالْبَرَكَةِ، فَإِنَّ
          الْعَيْنَ حَقٌّ».
        meaning: >-
          “When one of you sees something he admires in his brother, in himself or in his wealth,
          let him pray for it to be blessed, for the evil eye is real.”
