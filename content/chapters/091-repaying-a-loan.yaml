id: 91
title:
  ar: الدعاء لمن أقرض عند القضاء
  en: For the lender when repaying a loan
topics: [people]
keywords:
  ar: [سداد الدين, رد القرض, السلفة, شكر الدائن, إرجاع الفلوس, تسديد]
  en: [paying back, repay a debt, borrowed money, creditor, thank the lender, repayment]
  latin: [qard, qarz wapas karne ki dua, qarz ada karte waqt, karz, udhar]
entries:
  - number: 202
    sources: [Ibn Majah 2424]
    items:
      - id: 2021
        text: >-
          بَارَكَ اللَّهُ لَكَ فِي أَهْلِكَ وَمَالِكَ، إِنَّمَا جَزَاءُ السَّلَفِ الْحَمْدُ وَالْأَدَاءُ.
        meaning: >-
          May Allah bless you in your family and your wealth. The only return for a loan is praise
          and repayment.
