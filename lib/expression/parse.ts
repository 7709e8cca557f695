import { MAX_GROUP_DEPTH } from '@/constants/limits';
import type { Result } from '@/lib/result';
import { catchExpressionError, ExpressionError } from './expression-error';
import { tokenize, type Operator, type Token } from './tokenize';

export type BinaryNode = {
  type: 'binary';
  operator: Operator | '^';
  left: ExpressionNode;
  right: ExpressionNode;
  /** Offset of the operator in the source. */
  index: number;
};

export type ExpressionNode =
  | BinaryNode
  | { type: 'number'; value: string }
  | { type: 'placeholder'; name: string }
  | { type: 'group' | 'negation' | 'percent'; operand: ExpressionNode };

/**
 * sum     = product (("+" | "−") product)*
 * product = signed (("×" | "÷")? signed)*     adjacent operands multiply, unless both are numbers
 * signed  = "−" signed | power
 * power   = percent ("^" signed)?
 * percent = primary "%"*
 * primary = number | value | placeholder | "(" sum ")"
 */
class Parser {
  private position = 0;
  private depth = 0;

  constructor(
    private readonly tokens: Token[],
    private readonly sourceLength: number,
  ) {}

  parseAll(): ExpressionNode {
    const root = this.parseSum();
    const token = this.peekToken();
    if (!token) return root;
    throw new ExpressionError(token.text === ')' ? 'unopened-group' : 'unknown-character', token.index);
  }

  private peekToken(): Token | undefined {
    return this.tokens[this.position];
  }

  private acceptSymbol(symbol: string): boolean {
    const isMatch = this.peekToken()?.text === symbol;
    if (isMatch) this.position += 1;
    return isMatch;
  }

  private parseSum(): ExpressionNode {
    let left = this.parseProduct();
    for (let token = this.peekToken(); token?.text === '+' || token?.text === '−'; token = this.peekToken()) {
      this.position += 1;
      left = { type: 'binary', operator: token.text, left, right: this.parseProduct(), index: token.index };
    }
    return left;
  }

  private parseProduct(): ExpressionNode {
    let left = this.parseSigned();
    for (let token = this.peekToken(); token; token = this.peekToken()) {
      if (token.text === '×' || token.text === '÷') {
        this.position += 1;
      } else if (token.type === 'symbol' && token.text !== '(') {
        break;
      } else if (token.type === 'number' && this.tokens[this.position - 1].type === 'number') {
        throw new ExpressionError('missing-operator', token.index);
      }
      const operator = token.text === '÷' ? '÷' : '×';
      left = { type: 'binary', operator, left, right: this.parseSigned(), index: token.index };
    }
    return left;
  }

  private parseSigned(): ExpressionNode {
    return this.acceptSymbol('−') ? { type: 'negation', operand: this.parseSigned() } : this.parsePower();
  }

  private parsePower(): ExpressionNode {
    let left = this.parsePrimary();
    while (this.acceptSymbol('%')) left = { type: 'percent', operand: left };
    const token = this.peekToken();
    if (token?.text !== '^') return left;
    this.position += 1;
    return { type: 'binary', operator: '^', left, right: this.parseSigned(), index: token.index };
  }

  private parsePrimary(): ExpressionNode {
    const token = this.peekToken();
    if (!token) throw new ExpressionError('missing-operand', this.sourceLength);
    this.position += 1;
    switch (token.type) {
      case 'number':
        if (!/^(\d+\.?\d*|\.\d+)$/.test(token.text)) throw new ExpressionError('invalid-number', token.index);
        return { type: 'number', value: token.text };
      case 'value':
        return { type: 'number', value: token.text.slice(1, -1) };
      case 'placeholder':
        return { type: 'placeholder', name: token.text.slice(1, -1) };
      case 'symbol':
        if (token.text === '(') return this.parseGroup(token);
        throw new ExpressionError(
          '+×÷%^)'.includes(token.text) ? 'missing-operand' : 'unknown-character',
          token.index,
        );
    }
  }

  private parseGroup(opening: Token): ExpressionNode {
    this.depth += 1;
    if (this.depth > MAX_GROUP_DEPTH) throw new ExpressionError('too-deep', opening.index);
    const operand = this.parseSum();
    this.depth -= 1;
    if (this.acceptSymbol(')')) return { type: 'group', operand };
    const token = this.peekToken();
    throw token
      ? new ExpressionError('unknown-character', token.index)
      : new ExpressionError('unclosed-group', opening.index);
  }
}

/** `source` uses the operators `+ − × ÷ ^ %` and `.` as its decimal separator. */
export function parseExpression(source: string): Result<ExpressionNode, ExpressionError> {
  return catchExpressionError(() => new Parser(tokenize(source), source.length).parseAll());
}
