id: 41
title:
  ar: دعاء قضاء الدين
  en: Paying off a debt
topics: [distress]
keywords:
  ar: [سداد الدين, الديون, مديون, القرض, الأقساط, الرزق, الفقر, ضائقة مالية, المال, الفلوس]
  en: [debts, loan, owing money, repayment, bills, mortgage, financial problems, poverty, provision, wealth, lawful income]
  latin: [dayn, qard, qarz ki dua, karz, qarz se nijat, rizq, rizk, halal rozi, tangdasti]
entries:
  - number: 136
    sources: [Tirmidhi 3563]
    items:
      - id: 1361
        text: >-
          اللَّهُمَّ اكْفِنِي بِحَلَالِكَ عَنْ حَرَامِكَ، وَأَغْنِنِي بِفَضْلِكَ عَمَّنْ سِوَاكَ.
        meaning: >-
          O Allah, give me enough of what You have made lawful that I do not need what You have forbidden, and by Your bounty free me from needing anyone but You.
  - number: 137
    sources: [Bukhari 2893]
    items:
      - id: 1371
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْهَمِّ وَالْحَزَنِ، وَالْعَجْزِ وَالْكَسَلِ، وَالْبُخْلِ وَالْجُبْنِ، وَضَلَعِ الدَّيْنِ، وَغَلَبَةِ الرِّجَالِ.
        meaning: >-
          O Allah, I seek refuge in You from worry and grief, from helplessness and laziness, from miserliness and cowardice, from the burden of debt and from being overpowered by men.
