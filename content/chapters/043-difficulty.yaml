id: 43
title:
  ar: دعاء من استصعب عليه أمر
  en: When something is difficult
topics: [distress]
keywords:
  ar: [تيسير الأمور, التيسير, تسهيل, أمر صعب, الامتحان, الاختبار, المذاكرة, الدراسة, مقابلة عمل, النجاح, التوفيق, مقابلة وظيفة]
  en: [exam, test, studying, job interview, hard task, difficulty, ease, make it easy, struggling, success, work, presentation]
  latin: [taysir, tayseer, imtihan ki dua, mushkil kaam, asani ki dua, kamyabi ki dua, allahumma la sahla]
entries:
  - number: 139
    sources: [Ibn al-Sunni 351]
    uncheckedSources: [Ibn al-Sunni 351]
    items:
      - id: 1391
        text: >-
          اللَّهُمَّ لَا سَهْلَ إِلَّا مَا جَعَلْتَهُ سَهْلًا، وَأَنْتَ تَجْعَلُ الْحَزْنَ إِذَا شِئْتَ سَهْلًا.
        meaning: >-
          O Allah, nothing is easy except what You make easy, and when You will, You make what is hard easy.
