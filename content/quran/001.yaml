surah: 1
name: { ar: الفاتحة, en: al-Fatihah }
verses:
  1:
    plain: بسم الله الرحمن الرحيم
    meaning: >-
      In the name of Allah, the Most Compassionate, the Most Merciful.
