id: 49
title:
  ar: الدعاء للمريض في عيادته
  en: Visiting someone who is ill
topics: [sickness]
keywords:
  ar: [زيارة المريض, الشفاء, دعاء الشفاء, مرض, مستشفى, رقية المريض, عيان, تعبان, حمى, عملية, حرارة وسخونة, بیمار کی عیادت]
  en: [sick, sickness, illness, healing, cure, recovery, get well soon, hospital, patient, fever, surgery, health, serious illness, cancer]
  latin: [shifa, dua e shifa, marid, mareez, bimar ki dua, bimari, ayadat, bimar pursi, sehat, ruqyah, bukhar]
entries:
  - number: 147
    sources: [Bukhari 3616]
    items:
      - id: 1471
        aliases: [la basa tahurun inshallah]
        text: >-
          لَا بَأْسَ طَهُورٌ إِنْ شَاءَ اللَّهُ.
        meaning: >-
          No harm: it is a purification, if Allah wills.
  - number: 148
    sources: [Abu Dawud 3106, Tirmidhi 2083]
    items:
      - id: 1481
        repeat: 7
        text: >-
          أَسْأَلُ اللَّهَ الْعَظِيمَ، رَبَّ الْعَرْشِ الْعَظِيمِ، أَنْ يَشْفِيَكَ.
        meaning: >-
          I ask Allah the Magnificent, Lord of the mighty Throne, to heal you.
        virtue:
          ar: ما من مسلم يعود مريضا لم يحضر أجله فيقولها سبع مرات إلا عوفي المريض.
          en: >-
            When a Muslim visits a sick person whose appointed time has not come and says this seven
            times, that person is made well.
