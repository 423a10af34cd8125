id: 60
title:
  ar: دعاء زيارة القبور
  en: Visiting graves
topics: [sickness]
keywords:
  ar: [المقبرة, المقابر, دخول المقبرة, السلام على الأموات, أهل القبور, زيارة قبر, الجبانة, البقيع, قبرستان]
  en: [cemetery, graveyard, grave, tomb, greeting the dead, burial ground]
  latin: [ziyarat al qubur, qabristan ki dua, kabristan, qabar, maqbara, ziarah kubur, baqi]
entries:
  - number: 165
    sources: [Muslim 975, Ibn Majah 1547]
    items:
      - id: 1651
        text: >-
          السَّلَامُ عَلَيْكُمْ أَهْلَ الدِّيَارِ، مِنَ الْمُؤْمِنِينَ وَالْمُسْلِمِينَ، وَإِنَّا إِنْ شَاءَ اللَّهُ بِكُمْ لَاحِقُونَ،
          وَيَرْحَمُ اللَّهُ الْمُسْتَقْدِمِينَ مِنَّا وَالْمُسْتَأْخِرِينَ، أَسْأَلُ اللَّهَ لَنَا وَلَكُمُ الْعَافِيَةَ.
        meaning: >-
          Peace be upon you, people of these dwellings, believers and Muslims. We shall, if Allah
          wills, be joining you. May Allah have mercy on those of us who go first and those who
          follow later. I ask Allah for well-being for us and for you.
